export async function retryOnce(operation) {
  try {
    return await operation();
  } catch {
    return operation();
  }
}
