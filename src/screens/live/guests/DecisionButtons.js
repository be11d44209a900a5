import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';

/** The cross and the tick at the end of a request's or a tip's row. */
export function DecisionButtons({ rejectLabel, acceptLabel, disabled, onReject, onAccept }) {
  return (
    <View style={styles.buttons}>
      <IconButton icon="close" label={rejectLabel} disabled={disabled} onPress={onReject} />
      <IconButton
        variant="primary"
        icon="checkmark"
        label={acceptLabel}
        disabled={disabled}
        onPress={onAccept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
