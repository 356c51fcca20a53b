// The car's built-in display.

export interface CarDisplayAdapter {
  watchConnection(onChange: (isConnected: boolean) => void): () => void;
}
