export interface Template {
  id: string;
  name: string;
  body: string;
}
