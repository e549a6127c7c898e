import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import { ServicesContext } from '@/services';
import { createThemes, darkColors, defaultThemes, ThemeContext } from '@/theme';
import { PhoneRichTextEditor } from '../PhoneRichTextEditor';

beforeAll(() => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write('font');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) });
});

const services = { crashReporter: { reportError: jest.fn() } };

function buildEditor({ theme = defaultThemes.light, ...props } = {}) {
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <PhoneRichTextEditor
          label="Entry"
          placeholder="Write"
          html=""
          autoFocus={false}
          {...props}
        />
      </ThemeContext>
    </ServicesContext>
  );
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

function loadPage() {
  return act(async () => getWebView().props.onLoad());
}

function postFromPage(type, data) {
  act(() =>
    getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }),
  );
}

function listSentData(actionName) {
  return getWebView()
    .instance.messages.filter(({ name }) => name === actionName)
    .map(({ data }) => data);
}

it('sanitises the content that it puts in the page', async () => {
  render(buildEditor({ html: '<b>Hi</b><img src=x onerror=run()>' }));

  await loadPage();

  expect(listSentData('setHtml')).toEqual(['<b>Hi</b>&lt;img src=x onerror=run()&gt;']);
});

it('builds a page that pastes plain text only', () => {
  render(buildEditor());

  expect(getWebView().props.source.html).toMatch(/if \(true\) \{\s+\/\/ cancel paste/);
});

it('reports the page’s changes', async () => {
  const onChangeHtml = jest.fn();
  render(buildEditor({ onChangeHtml }));
  await loadPage();

  postFromPage('CONTENT_CHANGE', '<div>Typed</div>');

  expect(onChangeHtml).toHaveBeenCalledWith('<div>Typed</div>');
});

it('leaves the page’s content alone when it renders again', async () => {
  render(buildEditor({ html: 'First' }));
  await loadPage();

  screen.rerender(buildEditor({ html: 'Second' }));

  expect(listSentData('setHtml')).toEqual(['First']);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'restores the latest content in a new page after %s',
  async (eventName) => {
    render(buildEditor({ html: 'First' }));
    await loadPage();
    screen.rerender(buildEditor({ html: 'Second' }));

    act(() => getWebView().props[eventName]());
    await loadPage();

    expect(listSentData('setHtml')).toEqual(['Second']);
  },
);

it('sends a toggled format to the page', async () => {
  const ref = createRef();
  render(buildEditor({ ref }));
  await loadPage();

  ref.current.toggleFormat('unorderedList');

  expect(getWebView().instance.messages.at(-1)).toEqual({ type: 'unorderedList', name: 'result' });
});

it('reports the formats at the caret', async () => {
  const onChangeFormats = jest.fn();
  render(buildEditor({ onChangeFormats }));
  await loadPage();

  postFromPage('SELECTION_CHANGE', ['bold']);

  expect(onChangeFormats).toHaveBeenCalledWith(['bold']);
});

it('recolours the page when the theme changes', async () => {
  render(buildEditor());
  await loadPage();

  screen.rerender(buildEditor({ theme: defaultThemes.dark }));

  expect(listSentData('setContentStyle')).toMatchObject([{ color: darkColors.text }]);
});

it('enlarges the page’s text with the text size', () => {
  render(buildEditor({ theme: createThemes(2).light }));

  expect(getWebView().props.source.html).toContain('font: 36px/52px');
});

it('gives the page the app’s font', async () => {
  render(buildEditor());

  await loadPage();

  await waitFor(() =>
    expect(listSentData('command').join()).toContain('data:font/ttf;base64,Zm9udA=='),
  );
});
