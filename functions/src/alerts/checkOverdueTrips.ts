import type { Dependencies } from "../dependencies";

export async function checkOverdueTrips(_dependencies: Dependencies): Promise<void> {}
