import {useEffect} from 'react';
import {useStores} from '../context';
import {Sheet, SheetBody} from '../sheets/sheet';
import {SheetHeader} from '../sheets/sheet_header';
import {InspectorSections} from './inspector_sections';

export function InspectorSheet() {
  const {panels} = useStores();

  useEffect(() => {
    panels.setInspectorModal(true);
    return () => panels.setInspectorModal(false);
  }, [panels]);

  return (
    <Sheet name="inspector" label="Inspector">
      <SheetHeader
        title="Inspector"
        onClose={() => panels.close('inspector')}
      />
      <SheetBody>
        <InspectorSections />
      </SheetBody>
    </Sheet>
  );
}
