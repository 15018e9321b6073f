import { createGoogleMap } from "./googleMap";
import { startFollowerPage } from "./startFollowerPage";

startFollowerPage(createGoogleMap);
