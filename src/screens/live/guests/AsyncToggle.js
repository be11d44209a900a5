import { useState } from 'react';
import { Toggle } from '../../../components/Toggle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useGuestAccess } from './useGuestAccess';

/** A switch for a server value. It shows the requested value until `onChange` settles. */
export function AsyncToggle({ label, value, onChange }) {
  const { isConnected } = useGuestAccess();
  const [requestedValue, setRequestedValue] = useState(value);
  const [changeValue, isPending] = useAsyncAction((newValue) => {
    setRequestedValue(newValue);
    return onChange(newValue);
  });
  return (
    <Toggle
      label={label}
      value={isPending ? requestedValue : value}
      disabled={isPending || !isConnected}
      onValueChange={changeValue}
    />
  );
}
