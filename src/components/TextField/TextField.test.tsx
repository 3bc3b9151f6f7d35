import { render, screen } from '@testing-library/react-native';
import { ThemeContext, THEMES } from '../../styles/theme';
import { AppTextInput } from './TextField';

function buildInput(text, scheme) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <AppTextInput label="Note" defaultValue={text} />
    </ThemeContext>
  );
}

it('does not rewrite the native text while the user types', () => {
  render(buildInput('', 'light'));

  screen.rerender(buildInput('Tea', 'light'));

  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', '');
});

it('keeps the typed text when the theme changes', () => {
  render(buildInput('', 'light'));
  screen.rerender(buildInput('Tea', 'light'));

  screen.rerender(buildInput('Tea', 'dark'));

  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Tea');
});
