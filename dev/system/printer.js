import {Sheet, showOverlay} from './overlay';
import {LINE_HEIGHT_RATIO, PAGE, paginateText} from './pagination';

function getFont({fontSize, fontName}) {
  return `${fontSize}px/${LINE_HEIGHT_RATIO} "${fontName}"`;
}

function getPages(job) {
  const context = document.createElement('canvas').getContext('2d');
  context.font = getFont(job);
  return paginateText(job, context.measureText('n').width);
}

async function getPageLayout(job) {
  return {...PAGE, pageCount: getPages(job).length};
}

/** Shows the pages. Print hands them to the browser's print dialog. */
function print(job) {
  const pages = getPages(job);
  const pageStyle = {
    width: PAGE.pageWidth,
    height: PAGE.pageHeight,
    padding: PAGE.margin,
    font: getFont(job),
  };

  return showOverlay(close => {
    function handlePrint() {
      window.print();
      close(true);
    }
    return (
      <Sheet
        title="Print Options"
        action={
          <button className="primary" onClick={handlePrint}>
            Print
          </button>
        }
        onCancel={() => close(false)}>
        {pages.map((text, index) => (
          <article key={index} className="page" style={pageStyle}>
            {job.hasHeader ? <small>{job.title}</small> : null}
            <pre>{text}</pre>
            {job.hasFooter ? (
              <small>{`Page ${index + 1} of ${pages.length}`}</small>
            ) : null}
          </article>
        ))}
      </Sheet>
    );
  });
}

export const printer = {getPageLayout, print};
