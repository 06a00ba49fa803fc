import {useEffect, useState} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../context';
import {Button} from './button';
import {Icon} from './icon';
import {Label} from './label';

/** A shorter wait shows nothing, so that a quick load does not flash a spinner. */
const LOADING_DELAY_MS = 250;

/** An icon, one sentence and one `action`: `{title, onPress}`. */
export function EmptyState({icon, isLoading, message, action, style}) {
  const {colors} = useTheme();
  const [hasDelayElapsed, setDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setDelayElapsed(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isLoading && !hasDelayElapsed) {
    return <View style={style} />;
  }
  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always">
      {isLoading ? (
        <ActivityIndicator color={colors.secondaryText} />
      ) : (
        <Icon glyph={icon} size={32} strokeWidth={1.5} color="secondaryText" />
      )}
      <Label color="secondaryText" style={styles.message}>
        {message}
      </Label>
      {action && <Button variant="text" {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    padding: 24,
  },
  message: {marginTop: 4, maxWidth: 320, textAlign: 'center'},
});
