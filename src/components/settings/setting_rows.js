import {observer} from 'mobx-react';
import {Row} from '../cells/row';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../context';
import {SegmentedControl} from '../controls/segmented_control';

/** The row of the boolean setting `name`. */
export const SettingSwitch = observer(function SettingSwitch({name, title}) {
  const {settings} = useStores();
  return (
    <SwitchRow
      title={title}
      value={settings.values[name]}
      onChange={value => settings.setValue(name, value)}
    />
  );
});

/** The row of the setting `name`, whose `options` are `[{value, title}]`. */
export const SettingSegments = observer(function SettingSegments({
  name,
  title,
  options,
}) {
  const {settings} = useStores();
  return (
    <Row canWrap title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={settings.values[name]}
        onChange={value => settings.setValue(name, value)}
      />
    </Row>
  );
});
