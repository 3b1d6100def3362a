"""The stand-in store's signing key. It is public knowledge: never configure it in production."""

from hashlib import sha256

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

# A fixed seed gives every server process the same key without a key file.
PRIVATE_KEY = Ed25519PrivateKey.from_private_bytes(sha256(b"posy-dev-store").digest())
PUBLIC_KEY_PEM = (
    PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
)
