/** Returns the follower page's address for a share token or a contact token. */
export function buildFollowerUrl(functionsUrl: string, token: string): string {
  return `${functionsUrl}/followerPage/${token}`;
}
