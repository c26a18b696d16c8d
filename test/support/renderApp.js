import { act, render, screen } from "@testing-library/react-native";
import App from "../../app/App";
import * as servicesModule from "../../services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createTestServices } from "./createTestServices";

/** Lets pending promises, zero-delay timers and the renders that they cause finish. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Stores seed (see seedStore), renders the real App on adapters, and returns { adapters, services } of that App. */
export async function renderApp({ adapters = createFakeAdapters(), seed } = {}) {
  if (seed) await createTestServices({ adapters, seed });
  const createServicesSpy = jest.spyOn(servicesModule, "createServices");
  render(<App adapters={adapters} />);
  const services = await act(() => createServicesSpy.mock.results[0].value);
  createServicesSpy.mockRestore();
  await screen.findByLabelText("Students", { includeHiddenElements: true });
  await flushUpdates();
  return { adapters, services };
}

/** Unmounts the App and renders it again on the same adapters. */
export function restartApp(adapters) {
  screen.unmount();
  return renderApp({ adapters });
}
