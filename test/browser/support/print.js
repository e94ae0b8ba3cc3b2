/** Taps the button that shares a PDF, and gives a new page that shows what went to the print dialog. */
export async function catchPrint(phone, share = () => phone.tap('Share PDF')) {
  await phone.page.addInitScript(() => {
    window.print = () => (window.top.printed = `<!doctype html>${document.documentElement.outerHTML}`);
  });
  await phone.page.evaluate(() => delete window.printed);
  await share();
  const html = await (await phone.page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await phone.page.context().newPage();
  await paper.setContent(html);
  await phone.page.bringToFront();
  return paper;
}

/** Saves that page as a PDF at `path`, and gives its number of sheets. */
export async function countSheets(paper, path) {
  const pdf = await paper.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
