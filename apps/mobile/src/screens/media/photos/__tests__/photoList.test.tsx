import '../../../../services/__tests__/support/installXmlHttpRequest';
import { NativeModules } from 'react-native';
import { sessionStore } from '../../../../services/session';
import { deletePhotos } from '../photoList';

test('deleting 100 photos sends four requests at a time', async () => {
  sessionStore.setState({ session: { serverUrl: 'http://127.0.0.1', vmsToken: 'token' } });

  void deletePhotos(Array.from({ length: 100 }, (_, index) => `photo-${index}`));
  await new Promise(setImmediate);

  expect(NativeModules.Networking.sendRequest).toHaveBeenCalledTimes(4);
});
