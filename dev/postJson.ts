export async function postJson(url: string, body: object = {}): Promise<void> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${responseText}`);
}
