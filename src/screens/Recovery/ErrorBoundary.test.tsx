import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { pressControl } from '../../../test/renderApp';
import { createI18n } from '../../locales/i18n';
import { ErrorBoundary } from './ErrorBoundary';

const Content = jest.fn();

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  Content.mockImplementation(() => {
    throw new Error('render failed');
  });
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
});

it('shows a recovery screen after a render error', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders its children again on retry', async () => {
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
