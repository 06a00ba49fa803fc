import {useStores} from '../context';
import {SegmentedControl} from '../controls/segmented_control';

export function ChoiceField({form, name}) {
  const {tools} = useStores();
  const {title, options} = form.tool.fields[name];
  return (
    <SegmentedControl
      isFullWidth
      label={title}
      options={options}
      value={form.values[name]}
      onChange={value => tools.setValues({[name]: value})}
    />
  );
}
