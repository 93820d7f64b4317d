/** An OpenAI-compatible endpoint that the operator configured. */
export interface ProviderEndpoint {
  baseUrl: string;
  modelName: string;
  apiKey: string | undefined;
}
