import { Stack } from "./Stack";

export const tripScreens = <Stack.Group>{null}</Stack.Group>;
