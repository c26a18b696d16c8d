import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { printer } from "../../adapters/printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  // Both platforms choose a random file name in the cache directory.
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "6F9619FF.pdf");
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test("gives the PDF the requested name in the cache directory", async () => {
  const uri = await printer.printToFile({ html: "content", fileName: "Maya Okafor.pdf" });

  expect(uri).toBe(`${Paths.cache.uri}Maya%20Okafor.pdf`);
});

test("replaces an earlier PDF of the same name", async () => {
  await printer.printToFile({ html: "first", fileName: "record.pdf" });

  const uri = await printer.printToFile({ html: "second", fileName: "record.pdf" });

  expect(await new File(uri).text()).toBe("second");
});
