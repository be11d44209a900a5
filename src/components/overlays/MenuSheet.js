import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/**
 * A list of actions. Each of `items` is `{ label, onPress, icon?, description?, isSelected?,
 * isDestructive?, disabled? }`; a falsy entry is skipped.
 */
export function MenuSheet({ title, subtitle, items, closeSheet }) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            isDestructive={item.isDestructive}
            disabled={item.disabled}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            trailing={item.isSelected && <Icon name="checkmark" color="accent" />}
            style={styles.row}
            onPress={() => {
              closeSheet();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 0 },
});
