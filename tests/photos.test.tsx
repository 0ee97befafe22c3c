// The camera, the library and the image editor are native, so they are stood in for. The upload is real.
import { launchAs, newUser } from './support/app';

const PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const mockPhone = { allowsCamera: true, edits: [], saved: PIXEL };

beforeEach(() => Object.assign(mockPhone, { allowsCamera: true, edits: [] }));

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, async () => ({ granted: mockPhone.allowsCamera })],
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///shot.jpg', width: 3000, height: 4000 });
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  },
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic', width: 4000, height: 3000 }],
  }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => mockPhone.edits.push([uri, size]),
      renderAsync: async () => ({
        async saveAsync({ format }) {
          mockPhone.edits.push(format);
          return { uri: mockPhone.saved };
        },
      }),
    }),
  },
}));

async function openCamera() {
  const user = await newUser();
  const app = await launchAs(user);
  await app.tab('Settings');
  await app.tap('Edit profile');
  await app.tap('Add a photo');
  await app.tap('Continue to the camera');
  async function expectSaved() {
    await app.find('button', 'Change photo');
    await app.tap('Save');
    await app.find('button', 'Edit profile');
    const { thumbnailUrl } = await user.get('/me');
    const source = { uri: process.env.EXPO_PUBLIC_SERVER_URL + thumbnailUrl };
    expect(app.screen.UNSAFE_root.findAll(({ props }) => props.source?.uri === source.uri)).not.toHaveLength(
      0,
    );
    expect((await fetch(source.uri)).headers.get('content-type')).toBe('image/jpeg');
  }
  return { app, expectSaved };
}

test('a picture from the camera is made small, sent, and shown from the server', async () => {
  const { app, expectSaved } = await openCamera();
  await app.screen.findByRole('button', { name: 'Take photo', disabled: false });
  await app.tap('Take photo');
  await expectSaved();
  expect(mockPhone.edits).toEqual([['file:///shot.jpg', { height: 800 }], 'jpeg']);
});

test('when the camera is refused, the library is offered', async () => {
  mockPhone.allowsCamera = false;
  const { app, expectSaved } = await openCamera();
  await app.see(/^The camera is not available/);
  await app.tap('Choose from library');
  await expectSaved();
  expect(mockPhone.edits).toEqual([['file:///picked.heic', { width: 800 }], 'jpeg']);
});
