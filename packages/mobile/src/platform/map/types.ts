// The map view that each platform implements.

export interface MapViewProps {
  colorScheme: 'light' | 'dark';
}
