import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createDevFunctions } from "./createDevFunctions";
import { createDevDependencies } from "./devDependencies";

initializeApp();

module.exports = createDevFunctions(
  createDevDependencies({ firestore: getFirestore(), auth: getAuth(), assetsDirectory: __dirname }),
);
