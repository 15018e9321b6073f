import { Stack } from "./Stack";

export const profileScreens = <Stack.Group>{null}</Stack.Group>;
