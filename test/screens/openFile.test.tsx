import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { listStoredSources } from '@/test/support/history';
import { getHeading, pressControl, renderApp } from '@/test/support/renderApp';
import { fireSystemEvent } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

async function chooseFile(controlName = 'Choose a file') {
  await renderApp(services);
  await pressControl('Open File/Photo');
  await pressControl(controlName);
}

test.each([
  ['file', { type: 'text', text: '{"a":1}' }],
  ['photo', { type: 'image', codeTexts: ['8.8.8.8'] }],
])('inspects a single value with the source %s', async (source, content) => {
  services.files.consumeFile.mockResolvedValue(content);

  await chooseFile();

  expect(getHeading('Inspect')).toBeOnTheScreen();
  expect(await listStoredSources(services)).toEqual([source]);
});

test('lets the user choose among several codes', async () => {
  services.files.consumeFile.mockResolvedValue({ type: 'image', codeTexts: ['8.8.8.8', '#ff6b35'] });
  await chooseFile('Choose a photo');

  await pressControl('#ff6b35');

  expect(getHeading('Inspect')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Colour' })).toBeOnTheScreen();
});

test('masks a password in the list of codes', async () => {
  services.files.consumeFile.mockResolvedValue({
    type: 'image',
    codeTexts: ['a', 'WIFI:T:WPA;S:Guest;P:correct-horse;;'],
  });

  await chooseFile('Choose a photo');

  expect(screen.getByText(/^WIFI:/)).not.toHaveTextContent(/correct-horse/);
});

test.each([
  ['No code found in image.', { type: 'image', codeTexts: [] }],
  ['Input too large (1 MB max).', { type: 'too-large' }],
  [/ZIP archive/, { type: 'not-text', fileTypeName: 'ZIP archive' }],
  [/the value is empty/, { type: 'text', text: '\n' }],
])('shows %s', async (message, content) => {
  services.files.consumeFile.mockResolvedValue(content);

  await chooseFile();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('explains an unreadable file', async () => {
  services.files.consumeFile.mockRejectedValue(new Error('decode failed'));

  await chooseFile();

  expect(getHeading('Could not read the file')).toBeOnTheScreen();
});

test('keeps the choice when the picker is canceled', async () => {
  services.files.pickDocument.mockResolvedValue(null);

  await chooseFile();

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('drops the result if the user leaves during the progress message', async () => {
  let finishRead;
  services.files.consumeFile.mockReturnValue(new Promise((resolve) => (finishRead = resolve)));
  await chooseFile('Choose a photo');
  expect(screen.getByText('Looking for codes…')).toBeOnTheScreen();
  await pressControl('Back');

  await fireSystemEvent(() => finishRead({ type: 'image', codeTexts: ['8.8.8.8'] }));

  expect(getHeading('Legible')).toBeOnTheScreen();
});
