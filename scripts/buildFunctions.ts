import { bundleFunctions, PRODUCTION_BUNDLE } from "./functionsBundle";

void bundleFunctions(PRODUCTION_BUNDLE);
