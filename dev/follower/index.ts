import { createLeafletMap } from "./leafletMap";
import { startFollowerPage } from "../../website/follower/startFollowerPage";

startFollowerPage(createLeafletMap);
