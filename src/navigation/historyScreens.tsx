import { Stack } from "./Stack";

export const historyScreens = <Stack.Group>{null}</Stack.Group>;
