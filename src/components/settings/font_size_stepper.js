import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../../theme/fonts';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';

export const FontSizeStepper = observer(function FontSizeStepper() {
  const styles = useStyles();
  const {settings} = useStores();
  const {fontSize} = settings.values;
  const buttonProps = {
    'aria-valuetext': `${fontSize} points`,
    hitSlop: {top: 6, bottom: 6},
    iconSize: 16,
    style: styles.button,
  };
  return (
    <View style={styles.track}>
      <IconButton
        {...buttonProps}
        icon={Minus}
        label="Decrease font size"
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => settings.changeFontSize(-1)}
      />
      <Label variant="tab" isInBar style={styles.value}>
        {fontSize}
      </Label>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label="Increase font size"
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => settings.changeFontSize(1)}
      />
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  track: {
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
  },
  button: {height: 32},
  value: {fontVariant: ['tabular-nums'], minWidth: 20, textAlign: 'center'},
}));
