import {advanceTime, launchWithFile} from '../support/stores';

const rejectCall = () => Promise.reject(new Error('printer failure'));

/** `systemPrinter` overrides methods of `platform.printer`. */
async function launchPrintScreen(systemPrinter) {
  const app = await launchWithFile('a');
  Object.assign(app.platform.printer, systemPrinter);
  app.panels.open('print');
  await advanceTime();
  return app;
}

describe('the page layout', () => {
  test('comes from the system', async () => {
    const {printer} = await launchPrintScreen({
      getPageLayout: async () => ({pageCount: 7}),
    });
    expect(printer.layout).toEqual({pageCount: 7});
  });

  test('can fail without preventing printing', async () => {
    const {printer} = await launchPrintScreen({getPageLayout: rejectCall});
    expect(printer).toMatchObject({hasLayoutError: true, canPrint: true});
  });

  test('can be requested again', async () => {
    const getPageLayout = jest
      .fn(async () => ({pageCount: 2}))
      .mockImplementationOnce(rejectCall);
    const {printer} = await launchPrintScreen({getPageLayout});
    printer.prepareJob();
    await advanceTime();
    expect(printer).toMatchObject({
      hasLayoutError: false,
      layout: {pageCount: 2},
    });
  });

  test('is dropped if it arrives after the screen closes', async () => {
    const {panels, printer} = await launchPrintScreen({
      getPageLayout: () => new Promise(resolve => setTimeout(resolve, 9, {})),
    });
    panels.close('print');
    await advanceTime(9);
    expect(printer.layout).toBeNull();
  });
});

describe('the job', () => {
  test('reaches the system with the chosen options and the anchor', async () => {
    const {platform, printer, settings} = await launchPrintScreen();
    const anchor = {x: 1, y: 2, width: 3, height: 4};
    settings.setValue('printHeader', false);
    await printer.printJob(anchor);
    const expectedJob = {
      title: 'a.txt',
      text: 'a',
      fontName: 'JetBrainsMono-Regular',
      fontSize: 10,
      tabWidth: 4,
      hasHeader: false,
      hasFooter: true,
    };
    expect(platform.calls.print).toEqual([[expectedJob, anchor]]);
  });

  test('includes a keystroke that the view has not reported', async () => {
    const {panels, printer, view} = await launchWithFile('a');
    view.type('b');
    panels.open('print');
    await advanceTime();
    expect(printer.job.text).toBe('ba');
  });

  test('is released when the screen closes', async () => {
    const {panels, printer} = await launchPrintScreen();
    panels.close('print');
    expect(printer.job).toBeNull();
  });

  test('is sent once for a double tap', async () => {
    const {platform, printer} = await launchPrintScreen();
    await Promise.all([printer.printJob(null), printer.printJob(null)]);
    expect(platform.calls.print).toHaveLength(1);
  });
});

describe('the system dialog', () => {
  test('closes the screen once it prints', async () => {
    const {panels, printer} = await launchPrintScreen();
    await printer.printJob(null);
    expect(panels.isOpen('print')).toBe(false);
  });

  test('returns to the screen when cancelled', async () => {
    const {printer} = await launchPrintScreen({print: async () => false});
    await printer.printJob(null);
    expect(printer.canPrint).toBe(true);
  });

  test('shows a toast when it fails', async () => {
    const {printer, toast} = await launchPrintScreen({print: rejectCall});
    await printer.printJob(null);
    expect(toast.current.message).toBe("Couldn't print this file");
  });
});
