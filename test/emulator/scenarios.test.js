import { describeIdentityScenarios } from "../support/sync/describeIdentityScenarios";
import { describeMergeScenarios } from "../support/sync/describeMergeScenarios";
import { describeNetworkScenarios } from "../support/sync/describeNetworkScenarios";
import { createEmulatorServer } from "../support/sync/emulatorServer";

const server = createEmulatorServer();
afterEach(() => server.closeClients());

describeIdentityScenarios(server);
describeMergeScenarios(server);
describeNetworkScenarios(server);
