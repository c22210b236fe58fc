/** Resolves null when a system picker rejects with `cancellationCode`. */
export function catchCancellation<Result>(
  pendingResult: Promise<Result>,
  cancellationCode: string,
): Promise<Result | null> {
  return pendingResult.catch((error: { code?: string }) => {
    if (error.code === cancellationCode) return null
    throw error
  })
}
