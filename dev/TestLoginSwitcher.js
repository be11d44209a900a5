import { signInWithEmailAndPassword } from 'firebase/auth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../src/components/Banner';
import { IconButton } from '../src/components/IconButton';
import { ListRow } from '../src/components/ListRow';
import { RowGroup } from '../src/components/RowGroup';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** A handle at the screen's right edge that signs in as any member of the demo band. */
export function TestLoginSwitcher({ auth }) {
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function switchUser(email) {
    setErrorMessage(null);
    try {
      await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <View style={styles.layer}>
      {isOpen && (
        <RowGroup style={styles.menu}>
          {TEST_LOGINS.map(({ email, displayName }) => (
            <ListRow
              key={email}
              title={displayName}
              subtitle={email}
              onPress={() => switchUser(email)}
            />
          ))}
          {errorMessage && <Banner tone="error" message={errorMessage} />}
        </RowGroup>
      )}
      <IconButton
        icon={isOpen ? 'close' : 'people'}
        iconSize={14}
        label="Test logins"
        hitSlop={8}
        style={styles.handle}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: '28%',
    right: 0,
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'box-none',
  },
  menu: { width: 220 },
  handle: { width: 20, borderTopRightRadius: 0, borderBottomRightRadius: 0, opacity: 0.8 },
});
