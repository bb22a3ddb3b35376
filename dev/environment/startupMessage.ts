import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

export function formatStartupMessage(
  previewUrl: string,
  serverUrl: string,
  hasVideo: boolean,
): string {
  const loginLines = TEST_LOGINS.map(({ username, canManage, hasCameras }) => {
    const role = canManage ? 'a manager' : 'an operator';
    return `    ${username.padEnd(14)}${role} with ${hasCameras ? 'cameras' : 'no cameras'}`;
  });
  const videoLine = hasVideo
    ? 'Live View shows H.264 video with sound.'
    : 'Live View shows stills. npm run dev:video adds H.264 video with sound, and needs ffmpeg and MediaMTX.';
  return `
  Tiltwatch is running. Open ${previewUrl}

  Test logins, all with the password ${TEST_LOGIN_PASSWORD}
${loginLines.join('\n')}

  The API is at that address, and directly at ${serverUrl}
  ${videoLine}
  Ctrl-C stops everything.
`;
}
