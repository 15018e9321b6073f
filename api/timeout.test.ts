import { TransientError } from "./errors";
import { applyRequestTimeout } from "./timeout";

jest.useFakeTimers();

it("rejects an operation that has not settled after 15 s", async () => {
  const result = applyRequestTimeout(new Promise(() => {}));

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toBeInstanceOf(TransientError);
});

it("returns the result of an operation that settles in time", async () => {
  const result = applyRequestTimeout(
    new Promise((resolve) => setTimeout(resolve, 14_999, "token")),
  );

  await jest.advanceTimersByTimeAsync(15_000);

  await expect(result).resolves.toBe("token");
});
