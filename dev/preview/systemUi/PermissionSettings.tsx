import type { PermissionName, PermissionStatus } from '../../../apps/mobile/src/platform';
import { setPermission, updatePhoneState } from '../phoneState';
import { usePhoneState } from '../usePhoneState';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'microphone', label: 'Microphone' },
  { name: 'photoLibrary', label: 'Photo library' },
  { name: 'notifications', label: 'Notifications' },
];
const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'unavailable'];

interface StatusSelectProps {
  label: string;
  status: PermissionStatus;
  onChange(status: PermissionStatus): void;
}

function StatusSelect({ label, status, onChange }: StatusSelectProps) {
  return (
    <label className="setting">
      {label}
      <select
        value={status}
        onChange={({ target }) => onChange(STATUSES[target.selectedIndex] ?? status)}
      >
        {STATUSES.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function PermissionSettings() {
  const { permissions, permissionAnswer } = usePhoneState();
  return (
    <>
      {PERMISSIONS.map(({ name, label }) => (
        <StatusSelect
          key={name}
          label={label}
          status={permissions[name]}
          onChange={(status) => setPermission(name, status)}
        />
      ))}
      <StatusSelect
        label="Next request"
        status={permissionAnswer}
        onChange={(status) => updatePhoneState({ permissionAnswer: status })}
      />
    </>
  );
}
