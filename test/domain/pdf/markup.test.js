import { markup, toCssString } from "../../../domain/pdf/markup";

test("escapes an interpolated string", () => {
  expect(markup`<p>${'crosswind < 8 kt & "dry"'}</p>`.html).toBe("<p>crosswind &lt; 8 kt &amp; &quot;dry&quot;</p>");
});

test("does not escape nested markup twice", () => {
  expect(markup`<p>${[markup`<b>${"&"}</b>`, "<"]}</p>`.html).toBe("<p><b>&amp;</b>&lt;</p>");
});

test("renders 0 but not null, undefined or false", () => {
  expect(markup`${null}${undefined}${false}${0}`.html).toBe("0");
});

test("escapes every character of a CSS string", () => {
  expect(toCssString('ë "<').html).toBe('"\\eb\\20\\22\\3c"');
});
