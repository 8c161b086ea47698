import {createArticleStyles} from '../../../src/screens/support/articleStyles';
import {themes} from '../../../src/theme/theme';

const options = {theme: themes.light, fontScale: 1, bottomInset: 0};

it('multiplies the font size by fontScale', () => {
  expect(createArticleStyles({...options, fontScale: 2})).toContain('font: 32px/1.5 Outfit');
});

it('uses the text colour of the theme', () => {
  expect(createArticleStyles({...options, theme: themes.dark})).toContain('color: #E8EDF5');
});
