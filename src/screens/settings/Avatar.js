import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS } from '../../constants/theme';
import { getInitials } from '../../domain/band/members';
import { createStylesHook } from '../../hooks/createStylesHook';

export function Avatar({ displayName, isLarge = false }) {
  const styles = useStyles();
  const initials = getInitials(displayName);
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      {initials ? (
        <AppText variant={isLarge ? 'heading' : 'rowTitle'} color="accent" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person" color="accent" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: `${colors.accent}66`,
    backgroundColor: colors.accentTint,
  },
  large: { width: 56, height: 56 },
}));
