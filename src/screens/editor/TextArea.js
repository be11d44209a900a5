import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const FRAME_BORDERS_HEIGHT = 2;

/**
 * A multi-line field that fills a full-height sheet. In any other sheet, the gesture that closes
 * the sheet would take the swipes that scroll the text.
 */
export function TextArea({ error, hint, inputStyle, ...fieldProps }) {
  const [size, handleLayout] = useLayoutSize();
  const sizeStyle = size && { height: size.height - FRAME_BORDERS_HEIGHT, minHeight: 0 };
  return (
    <>
      <View style={styles.area} onLayout={handleLayout}>
        <TextField
          multiline
          isLabelHidden
          style={StyleSheet.absoluteFill}
          inputStyle={[inputStyle, sizeStyle]}
          {...fieldProps}
        />
      </View>
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : 'textTertiary'}
      >
        {error ?? hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 48 },
});
