import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import { describeIdentityScenarios } from "../../support/sync/describeIdentityScenarios";
import { describeMergeScenarios } from "../../support/sync/describeMergeScenarios";
import { describeNetworkScenarios } from "../../support/sync/describeNetworkScenarios";

const server = createFakeCloudServer();

describeIdentityScenarios(server);
describeMergeScenarios(server);
describeNetworkScenarios(server);
