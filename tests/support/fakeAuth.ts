import { RefusalError } from "../../api/errors";
import { createEmitter } from "../../dev/standIns/emitter";

/** Returns an AuthService whose user the test sets. */
export function createFakeAuth(initialUser) {
  const changes = createEmitter();
  let user = initialUser;
  function setUser(nextUser) {
    user = nextUser;
    changes.emit(user);
  }
  return {
    setUser,
    signOut: async () => setUser(null),
    async getIdToken() {
      if (user) return `token-of-${user.id}`;
      throw new RefusalError({ code: "unauthenticated", message: "user is null" });
    },
    onUserChanged(listener) {
      // Undefined stands for a Firebase Auth that is still starting.
      if (user !== undefined) listener(user);
      return changes.subscribe(listener);
    },
  };
}
