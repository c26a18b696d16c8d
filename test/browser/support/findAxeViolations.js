import { source as axeSource } from "axe-core";

// These rules describe the outline of a web document. A native screen has no landmarks and no heading levels.
const DOCUMENT_OUTLINE_RULES = ["region", "landmark-one-main", "page-has-heading-one"];
const AXE_OPTIONS = {
  resultTypes: ["violations"],
  rules: Object.fromEntries(DOCUMENT_OUTLINE_RULES.map((ruleId) => [ruleId, { enabled: false }])),
};
const MAX_HTML_LENGTH = 200;

/** Runs axe-core on `page`; resolves with one line per violating element. */
export async function findAxeViolations(page) {
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axeSource);
  const violations = await page.evaluate(
    (options) => globalThis.axe.run(options).then((result) => result.violations),
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, "").slice(0, MAX_HTML_LENGTH);
      return `${id}: ${element} ${failureSummary.replace(/\s+/g, " ")}`;
    }),
  );
}
