import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface InlineActionProps extends Omit<TouchableProps, 'children'> {
  label: string;
}

/** A small text button at the end of a row. */
export function InlineAction({ label, style, ...touchableProps }: InlineActionProps): ReactElement {
  return (
    <Touchable style={[styles.action, style]} {...touchableProps}>
      <AppText variant="captionStrong" color="primary" align="right">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center' },
});
