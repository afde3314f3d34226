export interface HttpReply {
  status: number;
  body?: object;
}
