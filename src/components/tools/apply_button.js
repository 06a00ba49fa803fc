import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {Button} from '../controls/button';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

function getActionTitle({tool, values, preview}) {
  return tool.describeAction(preview.count, values);
}

/** Says what it will do, or why it is disabled. The reason keeps its full contrast. */
export function ApplyButton({form}) {
  const styles = useStyles();
  const {tools} = useStores();
  const {reason} = form.preview;
  if (reason) {
    return (
      <View accessible role="button" aria-disabled style={styles.disabled}>
        <Label variant="button" color="secondaryText" style={styles.reason}>
          {reason}
        </Label>
      </View>
    );
  }
  return (
    <Button title={getActionTitle(form)} onPress={() => tools.applyForm()} />
  );
}

/** The button for the header, which has no room for the reason. */
export function CompactApplyButton({form}) {
  const styles = useStyles();
  const {tools} = useStores();
  const {reason} = form.preview;
  return (
    <Touchable
      isDisabled={reason !== null}
      accessibilityHint={reason ?? undefined}
      hitSlop={{top: 6, bottom: 6}}
      onPress={() => tools.applyForm()}
      style={styles.compact}>
      <Label variant="tab" color="onAccent" isInBar style={styles.compactTitle}>
        {reason ? 'Apply' : getActionTitle(form)}
      </Label>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  disabled: {
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  reason: {fontWeight: '500', textAlign: 'center'},
  compact: {
    backgroundColor: colors.accent,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    marginHorizontal: 4,
    minHeight: 32,
    paddingHorizontal: 10,
  },
  compactTitle: {fontWeight: '600'},
}));
