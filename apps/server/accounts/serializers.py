from django.core.validators import RegexValidator
from rest_framework import serializers

from accounts.codes import CODE_LENGTH
from core.fields import TextField
from core.serialization import Serializer


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CodeField(TextField):
    def to_internal_value(self, data: str) -> str:
        return "".join(super().to_internal_value(data).split())


class CodeRequestSerializer(Serializer):
    email = NormalizedEmailField(
        max_length=254, help_text="Case and surrounding whitespace are ignored."
    )


class VerifyRequestSerializer(CodeRequestSerializer):
    code = CodeField(
        validators=[RegexValidator(rf"^[0-9]{{{CODE_LENGTH}}}\Z", f"Must be {CODE_LENGTH} digits.")]
    )


class SessionSerializer(Serializer):
    token = serializers.CharField(source="key")
    accountId = serializers.UUIDField(source="user.public_id")
    email = serializers.EmailField(source="user.email")


class SocketAuthenticationSerializer(Serializer):
    """The first message of a client on the WebSocket /changes."""

    token = TextField()


class ChangeNoticeSerializer(Serializer):
    """Each message of the server on the WebSocket /changes."""

    cursor = serializers.IntegerField()
