export const TEST_LOGIN_PASSWORD = 'tiltwatch-dev';

export const TEST_LOGINS = [
  { username: 'manager', canManage: true, hasCameras: true },
  { username: 'operator', canManage: false, hasCameras: true },
  { username: 'new-manager', canManage: true, hasCameras: false },
  { username: 'new-operator', canManage: false, hasCameras: false },
];

export type TestLogin = (typeof TEST_LOGINS)[number];
