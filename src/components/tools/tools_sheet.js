import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStores} from '../context';
import {Sheet} from '../sheets/sheet';
import {ToolForm} from './tool_form';
import {ToolList} from './tool_list';

/** Keeps the last content on screen while the sheet slides away. */
const SheetContent = observer(function SheetContent() {
  const {sheet} = useStores().tools;
  const [lastSheet, setLastSheet] = useState(sheet);
  if (sheet && sheet !== lastSheet) {
    setLastSheet(sheet);
  }
  if (!lastSheet) {
    return null;
  }
  const {subtitle, form} = lastSheet;
  return form ? (
    <ToolForm key={form.tool.id} subtitle={subtitle} form={form} />
  ) : (
    <ToolList subtitle={subtitle} />
  );
});

export const ToolsSheet = observer(function ToolsSheet() {
  const {formTool} = useStores().tools;
  return (
    <Sheet name="tools" label="Text Tools" isTall={formTool === null}>
      <SheetContent />
    </Sheet>
  );
});
