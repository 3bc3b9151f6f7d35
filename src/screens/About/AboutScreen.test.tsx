import { screen } from '@testing-library/react-native';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

describe('About', () => {
  it("shows the app's version", async () => {
    const { platform } = await renderApp();
    platform.device.appVersion = '2.3.4';

    await navigateTo('About');

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  it('shows the full text of a licence', async () => {
    await renderApp();
    await navigateTo('About');

    await pressControl('Open-source licences');
    await pressControl(/^Commissioner/);

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
