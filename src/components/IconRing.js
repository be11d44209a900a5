import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { Icon } from './Icon';

export function IconRing({ icon }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Icon name={icon} size={36} color="accent" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: `${colors.accent}66`,
    backgroundColor: `${colors.accent}14`,
  },
}));
