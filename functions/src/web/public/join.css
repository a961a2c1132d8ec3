main {
  text-align: center;
}
.artwork {
  justify-self: center;
}
