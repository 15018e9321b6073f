import { Stack } from "./Stack";

export const planScreens = <Stack.Group>{null}</Stack.Group>;
