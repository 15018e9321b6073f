import {
  type PostReportsRequest,
  type PostReportsResponse,
  postReportsResponseSchema,
} from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function postReports(
  api: ApiClient,
  request: PostReportsRequest,
  options?: RequestOptions,
): Promise<PostReportsResponse> {
  return api.post("postReports", request, postReportsResponseSchema, options);
}
