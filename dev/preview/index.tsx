import "./phone.css";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { createRoot } from "react-dom/client";
import { TextInput } from "react-native";

import { createAuthService } from "../../api/auth/authService";
import { App } from "../../App";
import { createAppServices } from "../../src/services/appServices";
import { ThemeProvider } from "../../src/theme/ThemeProvider";
import { createEmulatorAuth } from "../emulatorAuth";
import { createSimulator } from "../simulator";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { MapLine, MapMarker, MapView } from "./LeafletMap";
import { SimulatedDialog } from "../standIns/SimulatedDialog";
import { SimulatorPanel } from "./panel/SimulatorPanel";

const LOCATION_EVENT_PERIOD_MS = 3000;

async function startPreview() {
  const simulator = await createSimulator({
    auth: createAuthService(createEmulatorAuth(browserLocalPersistence)),
    storage: AsyncStorage,
    state: { os: new URLSearchParams(location.search).get("os") === "android" ? "android" : "ios" },
    components: {
      MapView,
      MapMarker,
      MapLine,
      TimePicker: BrowserTimePicker,
      SheetTextInput: TextInput,
    },
  });
  const services = createAppServices(simulator.phone.services);
  setInterval(simulator.emitLocationEvent, LOCATION_EVENT_PERIOD_MS);

  registerRootComponent(() => (
    <>
      <App services={services} />
      <ThemeProvider>
        <SimulatedDialog store={simulator.phone.store} />
      </ThemeProvider>
    </>
  ));

  // public/simulator.html frames this page; Playwright opens it alone and uses the globals.
  const panel = parent.document.getElementById("panel");
  if (panel)
    createRoot(panel).render(<SimulatorPanel simulator={simulator} tracker={services.tracker} />);
  Object.assign(window, { simulator, services });
}

void startPreview();
