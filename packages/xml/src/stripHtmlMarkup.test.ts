import { stripHtmlMarkup } from './stripHtmlMarkup';

it.each([
  ['<p><span lang="EN">Credit&nbsp;</span><b>ri</b>sk &lt; 5</p><p>Next</p>', 'Credit risk < 5 Next'],
  ['age <b and c> 1 &amp; more', 'age <b and c> 1 &amp; more'],
])('reads %j as %j', (text, expectedText) => {
  expect(stripHtmlMarkup(text)).toBe(expectedText);
});
